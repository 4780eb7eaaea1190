import { NativePager } from "@/services/NativePager";

import { registerDevApp } from "./registerDevApp";

registerDevApp({ Pager: NativePager });
