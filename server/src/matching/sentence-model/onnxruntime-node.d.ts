// Release 1.16 ships no types of its own; it re-exports onnxruntime-common with its CPU backend registered.
declare module "onnxruntime-node" {
  import * as common from "onnxruntime-common";
  export default common;
}
