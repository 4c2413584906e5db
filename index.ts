import { registerRootComponent } from "expo";
import { createApp } from "./app/createApp";
import { device } from "./src/services/device";
import { lazyBackend } from "./src/services/lazyBackend";

const backend = lazyBackend(() => import("./src/services/deployedBackend"));

registerRootComponent(createApp({ ...device, backend }));
