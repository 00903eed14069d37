export { extendBounds } from "@/domain/geo/bounds";
