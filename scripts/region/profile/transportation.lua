local attributes = require("attributes")

local transportation = {}

-- Each tag value maps to { class, minimum zoom }.
local WAY_TYPES = {
  { "highway", {
    motorway = { "motorway", 6 }, motorway_link = { "motorway", 11 },
    trunk = { "trunk", 6 }, trunk_link = { "trunk", 11 },
    primary = { "primary", 7 }, primary_link = { "primary", 12 },
    secondary = { "secondary", 9 }, secondary_link = { "secondary", 12 },
    tertiary = { "tertiary", 10 }, tertiary_link = { "tertiary", 12 },
    unclassified = { "minor", 11 }, residential = { "minor", 12 }, living_street = { "minor", 12 },
    road = { "minor", 12 }, service = { "service", 13 }, busway = { "busway", 13 }, track = { "track", 12 },
    path = { "path", 12 }, bridleway = { "path", 12 }, cycleway = { "path", 13 }, footway = { "path", 13 },
    pedestrian = { "path", 13 }, steps = { "path", 13 }, via_ferrata = { "path", 13 }, corridor = { "path", 14 },
    platform = { "path", 14 }, elevator = { "path", 14 },
  } },
  { "railway", {
    rail = { "rail", 8 }, narrow_gauge = { "rail", 10 }, funicular = { "rail", 12 }, preserved = { "rail", 12 },
    light_rail = { "transit", 12 }, subway = { "transit", 14 }, tram = { "transit", 14 },
    monorail = { "transit", 14 }, platform = { "path", 14 },
  } },
  { "aerialway", {
    cable_car = { "aerialway", 12 }, gondola = { "aerialway", 12 }, chair_lift = { "aerialway", 12 },
    mixed_lift = { "aerialway", 12 },
  } },
  { "route", { ferry = { "ferry", 9 } } },
  { "man_made", { pier = { "pier", 13 } } },
}

local CLASSES_WITH_SUBCLASS = attributes.create_set({ "path", "minor", "rail", "transit", "aerialway" })
local PAVED_SURFACES = attributes.create_set({
  "paved", "asphalt", "chipseal", "cobblestone", "concrete", "concrete:lanes", "concrete:plates", "metal",
  "paving_stones", "sett", "unhewn_cobblestone", "wood",
})
local STYLE_TAGS = { "sac_scale", "footway", "service", "access", "foot" }
local GRADED_TRAIL_MIN_ZOOM = 11
local LABEL_MIN_ZOOM = 12

local function is_tag_set(way, key)
  return way:Holds(key) and way:Find(key) ~= "no"
end

function transportation.get_brunnel(way)
  for _, key in ipairs({ "bridge", "tunnel", "ford" }) do
    if is_tag_set(way, key) then return key end
  end
end

local function get_min_zoom(way, class, default_zoom)
  if class == "path" and way:Holds("sac_scale") then return GRADED_TRAIL_MIN_ZOOM end
  if way:Holds("footway") or way:Holds("service") or is_tag_set(way, "indoor") then return attributes.MAX_ZOOM end
  return default_zoom
end

local function is_area(way, class, tag_value)
  if not way:IsClosed() or way:Find("area") == "no" then return false end
  return way:Find("area") == "yes" or way:Find("type") == "multipolygon" or class == "pier" or tag_value == "platform"
end

local function write_class(way, class, tag_value)
  way:Attribute("class", class)
  if CLASSES_WITH_SUBCLASS[class] then way:Attribute("subclass", tag_value) end
end

local function write_style_attributes(way, class, tag_value)
  write_class(way, class, tag_value)
  attributes.copy_tags(way, STYLE_TAGS)
  attributes.write_text(way, "brunnel", transportation.get_brunnel(way))
  if tag_value:find("_link$") then way:AttributeNumeric("ramp", 1) end
  if is_tag_set(way, "indoor") then way:AttributeNumeric("indoor", 1) end
  if tonumber(way:Find("layer")) then way:AttributeNumeric("layer", tonumber(way:Find("layer"))) end
  if way:Holds("surface") then way:Attribute("surface", PAVED_SURFACES[way:Find("surface")] and "paved" or "unpaved") end
end

function transportation.write_way(way)
  local way_type, tag_value = attributes.match_tags(way, WAY_TYPES)
  if not way_type then return end
  local class = way_type[1]
  local min_zoom = get_min_zoom(way, class, way_type[2])
  local is_polygon = is_area(way, class, tag_value)

  way:Layer("transportation", is_polygon)
  way:MinZoom(min_zoom)
  write_style_attributes(way, class, tag_value)

  local is_labelled = not is_polygon and class ~= "rail" and class ~= "transit" and tag_value ~= "platform"
  if is_labelled and (way:Holds("name") or way:Holds("ref")) then
    way:Layer("transportation_name", false)
    way:MinZoom(math.min(math.max(min_zoom + 2, LABEL_MIN_ZOOM), attributes.MAX_ZOOM))
    write_class(way, class, tag_value)
    attributes.write_names(way)
    attributes.copy_tags(way, { "ref" })
  end
end

return transportation
