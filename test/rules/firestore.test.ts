import { readFileSync } from "node:fs";
import { assertFails, initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { afterAll, beforeAll, describe, test } from "@jest/globals";
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, setLogLevel, updateDoc } from "firebase/firestore";

let environment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({ firestore: { rules: readFileSync("firestore.rules", "utf8") } });
  await environment.withSecurityRulesDisabled((server) =>
    setDoc(doc(server.firestore(), "users/one"), { role: "user" }),
  );
});

afterAll(() => environment.cleanup());

describe.each([
  ["an anonymous client", () => environment.unauthenticatedContext().firestore()],
  ["a client signed in with the document's id", () => environment.authenticatedContext("one").firestore()],
  ["a client claiming to be an admin", () => environment.authenticatedContext("two", { admin: true }).firestore()],
])("%s", (_, client) => {
  test("cannot read a document", () => assertFails(getDoc(doc(client(), "users/one"))));
  test("cannot list a collection", () => assertFails(getDocs(collection(client(), "users"))));
  test("cannot create a document", () => assertFails(setDoc(doc(client(), "users/one/checks/first"), { score: 1 })));
  test("cannot write a role", () => assertFails(updateDoc(doc(client(), "users/one"), { role: "admin" })));
  test("cannot write a paid flag", () => assertFails(updateDoc(doc(client(), "users/one"), { paid: true })));
  test("cannot delete a document", () => assertFails(deleteDoc(doc(client(), "users/one"))));
});
