export { BASE_CONFIG as default } from "../browser/baseConfig";
