rules_version = '2';

// Clients write changes only. Cloud Functions write everything else, and a
// path without a rule, such as `invites`, is closed to all clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasEntitlement() {
      return exists(/databases/$(database)/documents/entitlements/$(request.auth.uid));
    }

    match /entitlements/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid;
    }

    match /households/{householdId} {
      function hasHouseholdToken() {
        return request.auth != null
          && request.auth.token.get('householdId', null) == householdId;
      }

      // A token outlives the removal of its device, so the member record decides.
      function isMember() {
        return hasHouseholdToken()
          && exists(/databases/$(database)/documents/households/$(householdId)/members/$(request.auth.token.memberId));
      }

      function isOwner() {
        return isMember()
          && get(/databases/$(database)/documents/households/$(householdId)).data.ownerUid == request.auth.uid;
      }

      allow get: if isMember();

      match /members/{memberId} {
        allow read: if isMember();
        // Lets a removed device confirm that its own record no longer exists.
        allow get: if hasHouseholdToken() && request.auth.token.memberId == memberId;
      }

      match /changes/{changeId} {
        function isValidChange(change) {
          return changeId.matches('[A-Za-z0-9_-]{1,64}')
            && change.keys().hasOnly(['ciphertext', 'serverTime'])
            && change.ciphertext is string
            && change.ciphertext.size() > 0
            && change.ciphertext.size() <= 900000
            && change.serverTime == request.time;
        }

        allow read: if isMember();
        // `update` admits the retry of a write whose response was lost.
        allow create, update: if isOwner()
          && hasEntitlement()
          && isValidChange(request.resource.data);
      }
    }
  }
}
