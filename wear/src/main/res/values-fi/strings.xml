<resources>
  <string name="metric_speed">Nopeus</string>
  <string name="metric_distance">Matka</string>
  <string name="metric_course">Suunta</string>
  <string name="metric_altitude">Korkeus</string>
  <string name="action_start">Aloita</string>
  <string name="action_stop">Lopeta</string>
  <string name="action_pause">Tauko</string>
  <string name="action_resume">Jatka</string>
  <string name="action_reset">Nollaa</string>
  <string name="action_cancel">Peruuta</string>
  <string name="reset_title">Nollataanko matka?</string>
  <string name="reset_message">Lukemat nollataan. Kesken oleva jälki tallennetaan ja päätetään.</string>
  <string name="status_ready">Valmis</string>
  <string name="status_logging">Tallentaa</string>
  <string name="status_running">Matkalla</string>
  <string name="status_paused">Tauolla</string>
  <string name="status_autoPaused">Automaattitauko</string>
  <string name="status_waitingForGps">Odotetaan GPS:ää</string>
  <string name="status_needsApp">Avaa sovellus puhelimessa</string>
  <string name="status_connecting">Yhdistetään…</string>
  <string name="status_notReachable">Ei yhteyttä puhelimeen</string>
  <string name="status_needsUpdate">Päivitä Taival puhelimessa ja kellossa</string>
  <string name="status_commandFailed">Ei vahvistusta. Yritä uudelleen</string>
</resources>
