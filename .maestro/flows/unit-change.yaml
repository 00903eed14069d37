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
    id: altitude-unit-ft
- tapOn:
    id: go-back
- assertVisible:
    text: .*Distance 0\.0[34].mi.*
- assertVisible:
    text: Avg speed .*mph
- assertVisible:
    text: .*Altitude .*ft.*
