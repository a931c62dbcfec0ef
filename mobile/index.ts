import Constants from "expo-constants";
import { z } from "zod";
import { registerApp } from "./registerApp";
import { routes } from "./routes";
import { nativeDevice } from "./services/device";
import { nativeFileStore } from "./services/fileStore";
import { createHttpApi } from "./services/httpApi";

const { apiUrl } = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra);

registerApp(routes, { api: createHttpApi(apiUrl), device: nativeDevice, fileStore: nativeFileStore });
