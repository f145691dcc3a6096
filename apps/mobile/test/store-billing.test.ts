import { PRO_PRODUCT_ID } from "@sustento/shared";
import { Linking, Platform } from "react-native";
import { createStoreBilling } from "../modules/store-billing";

const onIos = Platform.OS === "ios";
const MONTHLY = { price: "S/ 19.90", period: "P1M", standard: true, token: "monthly" };

function aPurchase(id: string, finished: boolean, productId = PRO_PRODUCT_ID) {
  return { id, productId, finished, receipt: `receipt-${id}` };
}

function setUp() {
  const native = {
    offers: jest.fn(async () => [
      { ...MONTHLY, standard: false, token: "trial" },
      { ...MONTHLY, price: "S/ 199.00", period: "P1Y", token: "yearly" },
      MONTHLY,
    ]),
    purchase: jest.fn(),
    purchases: jest.fn(async () => [aPurchase("1", true)]),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    ...(onIos && { finish: jest.fn(), sync: jest.fn(async () => true) }),
  };
  return { native, billing: createStoreBilling(native) };
}

test("the plain monthly offer is shown and sold, and the purchase is left unfinished", async () => {
  const { native, billing } = setUp();
  expect(await billing.getPlans()).toEqual([{ productId: PRO_PRODUCT_ID, price: "S/ 19.90" }]);
  native.purchase.mockResolvedValue({ result: "purchased", purchases: [aPurchase("7", false)] });
  const [bought] = await billing.purchase(PRO_PRODUCT_ID, "user-id");
  expect(native.purchase).toHaveBeenCalledWith(PRO_PRODUCT_ID, "monthly", "user-id");
  expect(bought).toMatchObject({ receipt: "receipt-7", finished: false });
  await bought.finish();
  expect(native.finish?.mock.calls).toEqual(onIos ? [["7"]] : undefined);
});

test.each([
  ["cancelled", "cancelled"],
  ["pending", "pending"],
  ["alreadyOwned", [expect.objectContaining({ receipt: "receipt-1" })]],
])("a checkout that ends as %s", async (result, expected) => {
  const { native, billing } = setUp();
  native.purchase.mockResolvedValue({ result, purchases: [] });
  expect(await billing.purchase(PRO_PRODUCT_ID, "user-id")).toEqual(expected);
});

test("each purchase of Pro is listed once, and only restoring asks for a sign-in", async () => {
  const { native, billing } = setUp();
  native.purchases.mockResolvedValue([
    aPurchase("2", false),
    aPurchase("2", true),
    aPurchase("3", false, "something_else"),
  ]);
  native.sync?.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  const listed = [expect.objectContaining({ receipt: "receipt-2", finished: false })];
  expect(await billing.entitlement()).toEqual(listed);
  expect(await billing.restore()).toEqual(listed);
  expect(await billing.restore()).toEqual(onIos ? "cancelled" : listed);
});

test("it names, opens and listens to this platform's store", async () => {
  const { native, billing } = setUp();
  expect(billing.store).toBe(onIos ? "apple" : "google");
  await billing.manage();
  const host = onIos ? "https://apps.apple.com/" : "https://play.google.com/";
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(host));

  const listener = jest.fn();
  billing.onChange(listener)();
  expect(native.addListener).toHaveBeenCalledWith("onChange", listener);
  expect(native.addListener.mock.results[0].value.remove).toHaveBeenCalled();
});

test("without the native module nothing is sold, restored or granted", async () => {
  const billing = createStoreBilling();
  expect([await billing.getPlans(), await billing.entitlement()]).toEqual([[], []]);
  await expect(billing.purchase(PRO_PRODUCT_ID, "user-id")).rejects.toThrow("not for sale");
  await expect(billing.restore()).rejects.toThrow("no store billing");
});
