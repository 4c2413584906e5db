import "./panel.css";
import { createRoot } from "react-dom/client";
import { DevPage } from "./DevPage";
import type { Setup } from "./setup";

declare const SETUP: Setup;

createRoot(document.body.appendChild(document.createElement("main"))).render(<DevPage {...SETUP} />);
