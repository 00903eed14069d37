appId: app.taival
name: Leaving the route shows the banner
---
- runFlow: ../subflows/select-address.yaml
- tapOn:
    id: go
- assertVisible:
    id: guidance-instruction
# 50 m south, away from the destination.
- travel:
    points: ["60.16748,24.94775", "60.16703,24.94775"]
    speed: 1.39
- assertVisible:
    id: off-route-status
