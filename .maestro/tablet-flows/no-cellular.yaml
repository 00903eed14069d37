appId: app.taival
name: A tablet without cellular has neither navigation nor a watch
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn:
    id: tab-Navigate
- assertVisible: Navigation needs a cellular-capable tablet
- tapOn:
    id: tab-Devices
- assertVisible: Not supported on tablets
