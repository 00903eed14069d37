appId: app.taival
name: A fresh install has no traces
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn:
    id: tab-Traces
- assertVisible: No traces yet — start one from the dashboard
