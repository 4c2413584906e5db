import "./browser/page.css";
import { registerRootComponent } from "expo";
import { createApp } from "../app/createApp";
import { browserServices } from "./browser/services";

registerRootComponent(createApp(browserServices));
