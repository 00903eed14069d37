appId: app.taival
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- setLocation:
    latitude: 60.16748
    longitude: 24.94775
- assertVisible:
    id: trip-start
