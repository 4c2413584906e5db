rules_version = '2';

// Barogil has no accounts and keeps nothing in Firestore, so no client owns a document.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
