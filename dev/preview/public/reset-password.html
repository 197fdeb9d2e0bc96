<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Reset your password</title>
    <link rel="icon" href="data:," />
    <style>
      form {
        display: grid;
        font: 16px sans-serif;
        gap: 12px;
        margin: 48px auto;
        max-width: 320px;
      }
      button,
      input {
        font: inherit;
        padding: 12px;
      }
    </style>
  </head>
  <body>
    <form>
      <h1>Reset your password</h1>
      <p>A stand-in for the page that Firebase hosts.</p>
      <label for="newPassword">New password</label>
      <input id="newPassword" type="password" minlength="6" required />
      <button>Save</button>
      <output id="result"></output>
    </form>
    <script type="module">
      const form = document.querySelector('form');
      form.addEventListener('submit', async event => {
        event.preventDefault();
        const url = new URL(
          new URLSearchParams(location.search).get('oobLink'),
        );
        url.searchParams.set('newPassword', form.elements.newPassword.value);
        const response = await fetch(url);
        form.elements.result.value = response.ok
          ? 'Password changed. You can now sign in.'
          : 'This link has expired or was already used.';
      });
    </script>
  </body>
</html>
