import { registerDevApp } from "../registerDevApp";
import { PreviewPager } from "./PreviewPager";

registerDevApp({ Pager: PreviewPager }, Object.fromEntries(new URLSearchParams(window.location.search)));
