appId: app.taival
name: Routing in airplane mode reports no connection (Android only)
---
- runFlow: ../subflows/select-address.yaml
- setAirplaneMode: enabled
- tapOn:
    id: go
- assertVisible: No connection — try again
- tapOn:
    id: tab-Dashboard
- tapOn:
    id: trip-start
- runFlow: ../subflows/walk-north.yaml
- assertVisible:
    text: .*Distance 0\.0[56].km.*
- setAirplaneMode: disabled
