import { registerApp } from "@/app/register-app";
import { createPlatformAdapters } from "@/platform/platform-adapters";
import { createRuntime } from "@/services/runtime";

registerApp(createRuntime(createPlatformAdapters()));
