// The paths follow footways from OpenStreetMap. © OpenStreetMap contributors, ODbL 1.0.
import polyline from "@mapbox/polyline";
import { sum } from "d3-array";
import type { Coordinates } from "@/domain/geo/coordinates";
import { projectToPlane } from "@/domain/geo/local-plane";

function decodePath(encodedPath: string): Coordinates[] {
  return polyline.decode(encodedPath).map(([lat, lon]) => ({ lat, lon }));
}

/** From Esplanadi past Senate Square, Kaisaniemi and the railway station. The last vertex repeats the first. */
export const HELSINKI_LOOP = decodePath(
  "ymfnJisgwCQ}QcADAICCgETAEEVK@?IEMC??Dk@DMYa@DKVeTfAe@FCVUd@EV?\\AZd@n@^t@RX\\X`@n@QbAxAbBLj@LdMTA?DNTTFxDSDY^GPTv@bDJdJHtQ@JGLt@lCHOHAtBuDFD~B_EB]JUBFz@}A~AcC@SRMLQMmCEeFVq@TWMqOMEGKESAU@UDSPO",
);

export const KAISANIEMI_LOOP = decodePath(
  "ekgnJ}|fwC`@CASID}DP@N[CwDB}FXUA}@ZWBe@Cg@Mt@sLWK`@iHRuF?cDCc@`G]N@NNLXPr@V^^N`@Bv@`Ar@l@T^h@PnCzCLj@NrNBBJxBCF@Ra@B",
);

export const CENTRAL_PARKS = decodePath(
  "o_fnJ_zgwCm@pAM?@nBa@BAJmAF?TJ`Jp@CH`KH?JbAf@IT~@b@CB`BCBDf@Sd@C?aDbFA|@DpECl@u@hAD`@CNL`AKNRfADHEbAgGpJ{AcGMTK]sDvFCBCG[h@aAmDSw@Zk@y@yCNWk@qBI@w@kCAKIuQKeJw@cDQU_@FEXyDRUGOU?E{CT?R[@MLkAHQPi@bBQ^aAB}FXUA}@ZWBe@Cw@Uj@iJNFHiAWK`@iHRuF?cDCc@jG]TPLXPr@V^^N`@B^kBG[@IDQNQh@KlVqAJW`@ELXj@E?EB?DL?HJADW@DfEUBB@HDbGV?@~@b@rAJJDrD",
);

export const STATION_TO_HAKANIEMI = decodePath(
  "sfgnJ}_gwCAoAaADUGOU?EU@?BeCN?R[@MLkAHQPi@bBQ^aAB}FXUA}@ZWBe@Cw@Uj@iJNFHiAWK`@iHRuF?cDQ?IEES?QyCLAD[HiGTMJB|Ck@BFlL_AFGRKJBF",
);

/** Wider than it is tall, so that a map fitted to it stays inside the sample region. */
export const OLD_CHURCH_TO_ESPLANADI = decodePath(
  "cffnJg}ewCBOEa@g@y@UTYkAGEUc@aFpHr@xCA^_@l@I]mExGsCiKNWk@qBI@w@kCAKIuQKeJ[qA\\c@hBK?w@DA?WS@Yo_@dAGJW`@ELXj@E?EB?DL?HJADW@DfEUBB@HbAEP|Q",
);

export const MARKET_SQUARE_TO_TOOLONLAHTI = decodePath(
  "umfnJwlhwCLa@DRVMDV@hCH?@p@EH?JHhNNzP_@JCZe@~ABx@UVWp@DdFLlCMPSLAR_BbC{@|ACGKTC\\m@dAGSC@CHECIZGICRc@g@Ha@MOAHKOCNM@@j@RD@XC??BBDBLAJEF@h@BDuBtDI@c@r@DHEHeCdEEGa@H@b@CJc@p@AEa@zAUhAa@nAIA{ArAE@eBqBQuADU[qK]VqG^KDGJc@BF^@pAqB`@a@B}BW_AJeA`@OB]Gu@UGj@",
);

const SHORE_ALTITUDE_M = 2;

const HILLS = [
  { name: "Tähtitorninmäki", lat: 60.1617, lon: 24.9505, heightM: 28, radiusM: 420 },
  { name: "Kamppi", lat: 60.1672, lon: 24.9355, heightM: 19, radiusM: 380 },
  { name: "Kruununhaka", lat: 60.1718, lon: 24.9525, heightM: 18, radiusM: 280 },
  { name: "Kaisaniemi", lat: 60.1752, lon: 24.9452, heightM: 11, radiusM: 170 },
  { name: "Arkadianmäki", lat: 60.1725, lon: 24.9325, heightM: 14, radiusM: 220 },
  { name: "Kallio", lat: 60.1842, lon: 24.9495, heightM: 30, radiusM: 450 },
];

/** A smooth, plausible terrain with a mound at each of the centre's hills. It is not survey data. */
export function getHelsinkiAltitudeM(coordinates: Coordinates): number {
  const hillHeightM = sum(HILLS, (hill) => {
    const { x, y } = projectToPlane(hill, coordinates);
    return hill.heightM * Math.exp(-(x ** 2 + y ** 2) / hill.radiusM ** 2);
  });
  return SHORE_ALTITUDE_M + hillHeightM;
}
