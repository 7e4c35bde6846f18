import { create } from "zustand";
import { requestPersistence } from "../services/storage/persistence";

/** Words on why photos may be lost here, or null. Set before the first screen, so that nothing shifts. */
export const useStorageRisk = create(() => ({ risk: null }));

export const loadStorageRisk = async () =>
  useStorageRisk.setState({ risk: await requestPersistence() });
