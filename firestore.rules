rules_version = '2';

// The only client write is a user's update of their own preferences. Cloud Functions
// write everything else, and a collection without a match here is server-only.
service cloud.firestore {
  match /databases/{database}/documents {
    function getAccessPath() {
      return /databases/$(database)/documents/access/$(request.auth.uid);
    }

    // Firebase issues a token for a password alone. Only the custom token that a
    // verified code returns carries the secondFactorId claim.
    function hasSecondFactor() {
      return !exists(getAccessPath())
        || get(getAccessPath()).data.secondFactorId
          in [null, request.auth.token.get('secondFactorId', null)];
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && hasSecondFactor();
    }

    function isHouseholdMemberOf(ownerId) {
      return request.auth != null
        && exists(getAccessPath())
        && ownerId in get(getAccessPath()).data.ownerIds
        && hasSecondFactor();
    }

    function canReadInventory(ownerId) {
      return isUser(ownerId) || isHouseholdMemberOf(ownerId);
    }

    function isPreferenceUpdate() {
      let user = request.resource.data;
      return user.diff(resource.data).affectedKeys().hasOnly(['photoConsent', 'theme', 'appLock'])
        && user.photoConsent in ['unasked', 'granted', 'denied']
        && user.theme in ['system', 'light', 'dark']
        && user.appLock is bool;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId) && isPreferenceUpdate();
    }

    match /access/{userId} {
      allow get: if isUser(userId);
    }

    match /entitlements/{userId} {
      allow get: if isUser(userId);
    }

    match /searchUsage/{userId} {
      allow get: if isUser(userId);
    }

    match /inventories/{ownerId} {
      allow get: if canReadInventory(ownerId);

      match /{table}/{recordId} {
        allow read: if canReadInventory(ownerId)
          && table in ['organizers', 'drawers', 'categories', 'items', 'placements', 'itemPhotos', 'stockMovements'];
      }
    }
  }
}
