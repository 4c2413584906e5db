import { registerRootComponent } from "expo";
import { createApp } from "../../app/createApp";
import { device } from "../../src/services/device";
import { lazyBackend } from "../../src/services/lazyBackend";

registerRootComponent(createApp({ ...device, backend: lazyBackend(() => import("./emulator")) }));
