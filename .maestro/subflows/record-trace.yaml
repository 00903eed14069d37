appId: app.taival
---
- runFlow: launch-fresh-install.yaml
- tapOn:
    id: trip-start
- runFlow: walk-north.yaml
- tapOn:
    id: trip-stop
- tapOn:
    id: tab-Traces
