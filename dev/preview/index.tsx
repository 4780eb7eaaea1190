import { registerDevApp } from "../registerDevApp";
import { PreviewPager } from "./PreviewPager";

registerDevApp({ Pager: PreviewPager });
