local areas = require("areas")
local attributes = require("attributes")

local points = {}

-- The minimum zoom is also the place's `rank`: labels with a lower rank are placed first.
local PLACE_MIN_ZOOMS = {
  city = 6, town = 7, village = 10, island = 11, suburb = 11, hamlet = 12, quarter = 13, neighbourhood = 13,
  isolated_dwelling = 13, locality = 13, farm = 14, islet = 14,
}
local PEAK_CLASSES = {
  { "natural", { peak = "peak", hill = "peak", volcano = "volcano", saddle = "saddle" } },
  { "mountain_pass", { yes = "saddle" } },
}
local SEA_CLASSES = attributes.create_set({ "bay", "strait" })

-- Kept with or without a name. Each tag value maps to { class, minimum zoom }.
local TREKKING_POI_TYPES = {
  { "tourism", {
    alpine_hut = { "lodging", 11 }, wilderness_hut = { "lodging", 11 }, camp_site = { "campsite", 12 },
    viewpoint = { "attraction", 13 }, picnic_site = { "picnic_site", 14 },
  } },
  { "amenity", {
    shelter = { "shelter", 13 }, drinking_water = { "drinking_water", 14 }, toilets = { "toilets", 14 },
    bbq = { "bbq", 14 },
  } },
  { "natural", { spring = { "spring", 13 }, cave_entrance = { "cave_entrance", 14 } } },
  { "waterway", { waterfall = { "waterfall", 13 } } },
  { "leisure", { firepit = { "firepit", 14 } } },
}

-- Kept only with a name. A value that is not listed here is its own class.
local NAMED_POI_CLASSES = {
  { "railway", { station = "railway", halt = "railway", tram_stop = "railway" } },
  { "aerialway", { station = "aerialway" } },
  { "highway", { bus_stop = "bus" } },
  { "tourism", { hotel = "lodging", hostel = "lodging", motel = "lodging", guest_house = "lodging", chalet = "lodging" } },
  { "amenity", { bus_station = "bus", clinic = "hospital", pub = "beer", townhall = "town_hall", university = "college" } },
  { "shop", { supermarket = "grocery", convenience = "grocery", department_store = "grocery" } },
  { "historic", { ruins = "castle", memorial = "monument" } },
  { "place", { square = "square" } },
}
local NAMED_POI_KEYS = { "tourism", "amenity", "historic", "leisure", "shop" }
local LANDMARK_CLASSES = attributes.create_set({
  "railway", "aerialway", "ferry_terminal", "hospital", "museum", "attraction", "castle", "place_of_worship", "park",
})
local POI_RANKS = { trekking = 1, landmark = 5, other = 25 }
local LABELLED_AREA_SIDE_PX = 24

local function write_point(object, layer_name, is_area)
  if is_area then object:LayerAsCentroid(layer_name) else object:Layer(layer_name, false) end
end

local function write_label(object, layer_name, is_area, class, min_zoom)
  write_point(object, layer_name, is_area)
  object:MinZoom(min_zoom)
  object:Attribute("class", class)
  attributes.write_names(object)
end

local function write_elevation(object)
  local elevation_m = tonumber((object:Find("ele"):gsub("%s*m$", "")))
  if not elevation_m then return end
  object:AttributeNumeric("ele", math.floor(elevation_m + 0.5))
  object:AttributeNumeric("ele_ft", math.floor(elevation_m / 0.3048 + 0.5))
end

local function get_named_poi_type(object)
  -- A signpost or a board is named after what it stands beside.
  if not object:Holds("name") or (object:Holds("information") and object:Find("information") ~= "office") then return end
  local class, subclass = attributes.match_tags(object, NAMED_POI_CLASSES)
  if class then return class, subclass end
  for _, key in ipairs(NAMED_POI_KEYS) do
    if object:Holds(key) then return key == "shop" and "shop" or object:Find(key), object:Find(key) end
  end
end

local function write_poi(object, is_area)
  if object:Find("shelter_type") == "public_transport" then return end

  local trekking_type, trekking_subclass = attributes.match_tags(object, TREKKING_POI_TYPES)
  if trekking_type then
    write_label(object, "poi", is_area, trekking_type[1], trekking_type[2])
    object:Attribute("subclass", trekking_subclass)
    object:AttributeNumeric("rank", POI_RANKS.trekking)
    write_elevation(object)
    return
  end

  local class, subclass = get_named_poi_type(object)
  if class then
    write_label(object, "poi", is_area, class, attributes.MAX_ZOOM)
    object:Attribute("subclass", subclass)
    local is_landmark = LANDMARK_CLASSES[class] and subclass ~= "tram_stop"
    object:AttributeNumeric("rank", is_landmark and POI_RANKS.landmark or POI_RANKS.other)
  end
end

local function write_address(object, is_area)
  if not object:Holds("addr:housenumber") then return end
  write_point(object, "housenumber", is_area)
  object:Attribute("housenumber", object:Find("addr:housenumber"))
  attributes.write_text(object, "street", object:Find(object:Holds("addr:street") and "addr:street" or "addr:place"))
end

local function write_place(object, is_area)
  local class = object:Find("place")
  write_label(object, "place", is_area, class, PLACE_MIN_ZOOMS[class])
  object:AttributeNumeric("rank", PLACE_MIN_ZOOMS[class])
end

local function write_peak(node, class)
  local rank = 3
  if node:Holds("name") and class ~= "saddle" then rank = node:Holds("wikipedia") and 1 or 2 end
  write_label(node, "mountain_peak", false, class, ({ 9, 10, 12 })[rank])
  node:AttributeNumeric("rank", rank)
  write_elevation(node)
end

function points.write_node(node)
  local peak_class = attributes.match_tags(node, PEAK_CLASSES)
  if peak_class then return write_peak(node, peak_class) end

  if node:Holds("name") then
    if PLACE_MIN_ZOOMS[node:Find("place")] then write_place(node, false) end
    if SEA_CLASSES[node:Find("natural")] then write_label(node, "water_name", false, node:Find("natural"), 12) end
  end
  write_poi(node, false)
  write_address(node, false)
end

function points.write_area_label(area)
  write_address(area, true)
  if not area:Holds("name") then return write_poi(area, true) end

  local water_class = SEA_CLASSES[area:Find("natural")] and area:Find("natural") or areas.get_water_class(area)
  local park_class = areas.get_park_class(area)
  -- A river is labelled along its line, and a settlement at its node.
  if water_class and water_class ~= "river" and water_class ~= "swimming_pool" then
    write_label(area, "water_name", true, water_class, attributes.get_area_min_zoom(area, LABELLED_AREA_SIDE_PX))
  elseif park_class then
    write_label(area, "park", true, park_class, attributes.get_area_min_zoom(area, LABELLED_AREA_SIDE_PX))
  elseif area:Find("place") == "island" or area:Find("place") == "islet" then
    write_place(area, true)
  else
    write_poi(area, true)
  end
end

return points
