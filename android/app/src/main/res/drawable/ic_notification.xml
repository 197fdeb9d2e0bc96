<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M2,4h5.6v4.2H2zM9,4h5.6v4.2H9zM16,4h5.6v4.2H16zM2,9.9h5.6v4.2H2zM9,9.9h5.6v4.2H9zM15.6,9.2h7.4v5.6h-7.4zM2,15.8h5.6V20H2zM9,15.8h5.6V20H9zM16,15.8h5.6V20H16z" />
</vector>
