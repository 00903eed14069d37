appId: app.taival
name: Routing in airplane mode reports no connection (Android only)
---
- runFlow: ../subflows/select-address.yaml
- setAirplaneMode: enabled
- tapOn:
    id: go
- assertVisible: No connection — try again
- setAirplaneMode: disabled
