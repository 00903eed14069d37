appId: app.taival
name: Units change at once
---
- runFlow: ../subflows/launch-fresh-install.yaml
- tapOn:
    id: trip-start
- runFlow: ../subflows/walk-north.yaml
- tapOn:
    id: open-settings
- tapOn:
    id: speed-unit-mph
- tapOn:
    id: go-back
- assertVisible:
    id: distance-value
    text: 0\.0[34]
