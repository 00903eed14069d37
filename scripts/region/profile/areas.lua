local attributes = require("attributes")

local areas = {}

local MIN_SIDE_PX = 2

local LANDCOVER_CLASSES = {
  { "natural", {
    wood = "wood", glacier = "ice", bare_rock = "rock", scree = "rock", shingle = "rock", wetland = "wetland",
    beach = "sand", sand = "sand", dune = "sand", fell = "grass", grassland = "grass", heath = "grass",
    scrub = "grass", tundra = "grass",
  } },
  { "landuse", {
    forest = "wood", farmland = "farmland", orchard = "farmland", vineyard = "farmland", allotments = "farmland",
    grass = "grass", meadow = "grass", village_green = "grass", recreation_ground = "grass",
  } },
  { "leisure", { park = "grass", garden = "grass", golf_course = "grass" } },
}

local LANDUSE_VALUES = {
  { "landuse", attributes.create_set({
    "residential", "commercial", "retail", "industrial", "railway", "cemetery", "military", "quarry",
  }) },
  { "leisure", attributes.create_set({ "pitch", "playground", "stadium" }) },
  { "amenity", attributes.create_set({ "school", "university", "hospital" }) },
}

local PARK_VALUES = {
  { "boundary", attributes.create_set({ "national_park", "protected_area" }) },
  { "leisure", attributes.create_set({ "nature_reserve" }) },
}

local WATER_CLASSES = {
  { "water", { river = "river", canal = "river", stream = "river", pond = "pond" } },
  { "natural", { water = "lake" } },
  { "waterway", { riverbank = "river", dock = "dock" } },
  { "landuse", { reservoir = "lake", basin = "lake" } },
  { "leisure", { swimming_pool = "swimming_pool" } },
}

local function write_polygon(area, layer_name, class)
  area:Layer(layer_name, true)
  area:MinZoom(attributes.get_area_min_zoom(area, MIN_SIDE_PX))
  area:Attribute("class", class)
end

function areas.get_water_class(area)
  if area:Find("covered") == "yes" then return nil end
  return (attributes.match_tags(area, WATER_CLASSES))
end

function areas.get_park_class(area)
  local _, class = attributes.match_tags(area, PARK_VALUES)
  return class
end

function areas.write_area(area)
  local landcover_class, landcover_subclass = attributes.match_tags(area, LANDCOVER_CLASSES)
  if landcover_class then
    write_polygon(area, "landcover", landcover_class)
    area:Attribute("subclass", landcover_subclass)
  end

  local _, landuse_class = attributes.match_tags(area, LANDUSE_VALUES)
  if landuse_class then write_polygon(area, "landuse", landuse_class) end

  local park_class = areas.get_park_class(area)
  if park_class then write_polygon(area, "park", park_class) end

  local water_class = areas.get_water_class(area)
  if water_class then
    write_polygon(area, "water", water_class)
    if area:Find("intermittent") == "yes" then area:AttributeNumeric("intermittent", 1) end
  end

  if area:Holds("building") and area:Find("building") ~= "no" and area:Find("location") ~= "underground" then
    area:Layer("building", true)
  end
end

return areas
