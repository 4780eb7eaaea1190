const zustand = jest.requireActual("zustand");
const stores = [];

/** zustand with a `create` that records each store for `resetStores`. */
export const zustandMock = {
  ...zustand,
  create(createState) {
    if (createState === undefined) return zustandMock.create;
    const store = zustand.create(createState);
    stores.push(store);
    return store;
  },
};

/** Returns every store to its state at launch. The storage keeps its contents. */
export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
