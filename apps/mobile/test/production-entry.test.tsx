import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import axios from "axios";
import { registerRootComponent } from "expo";
import { setItemAsync } from "expo-secure-store";
import { AppState } from "react-native";
import { anAccount } from "./support/an-account";

// Only what is native, and the wire, is replaced: all of our own services are the real ones.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({
  expoConfig: { extra: { publicUrl: "https://sustento.example" } },
}));
jest.mock("expo-application", () => ({ getAndroidId: () => "android-id" }));
jest.mock("expo-secure-store", () => ({
  getItemAsync: async () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock("react-native-nitro-google-signin", () => ({
  GoogleOneTapSignIn: { checkPlayServices: () => Promise.reject(new Error("No Play services")) },
}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const account = anAccount();
const credentials = { token: "the-token", userId: account.id };
const replies = {
  "/auth/code": { resendAfterSeconds: 60 },
  "/auth/verify": { ...credentials, invite: null },
  "/account": account,
};
const wire = jest.fn(async ({ url }) => ({ status: replies[url] ? 200 : 503, data: replies[url] }));
axios.defaults.adapter = wire;
jest.requireActual("../index");

test("the production entry signs in at its own address and keeps the token secure", async () => {
  const [[Root]] = jest.mocked(registerRootComponent).mock.calls;
  render(<Root />);
  fireEvent.changeText(await screen.findByLabelText("Correo electrónico"), account.email);
  fireEvent.press(screen.getByRole("button", { name: "Enviar código" }));
  fireEvent.changeText(await screen.findByLabelText("Código de 6 dígitos"), "123456");

  expect(await screen.findByLabelText(/7 de 10/)).toBeOnTheScreen();
  expect(setItemAsync).toHaveBeenCalledWith(
    "credentials",
    JSON.stringify(credentials),
    expect.anything(),
  );
  expect(wire).toHaveBeenCalledWith(
    expect.objectContaining({
      baseURL: "https://sustento.example",
      url: "/account",
      headers: expect.objectContaining({ Authorization: "Bearer the-token" }),
    }),
  );

  const appStateListeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => appStateListeners.forEach(([, listener]) => listener("active")));
  expect(NetInfo.refresh).toHaveBeenCalled();
});
