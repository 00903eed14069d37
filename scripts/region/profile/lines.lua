local attributes = require("attributes")
local transportation = require("transportation")

local lines = {}

local WATERWAY_MIN_ZOOMS = { river = 8, canal = 11, stream = 12, ditch = 14, drain = 14 }
local RELIEF_CLASSES = attributes.create_set({ "cliff", "ridge", "arete" })
local AEROWAY_CLASSES = attributes.create_set({ "runway", "taxiway" })

local function write_waterway(way, class)
  way:Layer("waterway", false)
  way:MinZoom(WATERWAY_MIN_ZOOMS[class])
  way:Attribute("class", class)
  attributes.write_text(way, "brunnel", transportation.get_brunnel(way))
  if way:Find("intermittent") == "yes" then way:AttributeNumeric("intermittent", 1) end
  attributes.write_names(way)
end

function lines.write_country_boundary(way)
  way:Layer("boundary", false)
  way:AttributeNumeric("admin_level", 2)
  way:AttributeNumeric("maritime", way:Find("maritime") == "yes" and 1 or 0)
end

function lines.write_way(way)
  if WATERWAY_MIN_ZOOMS[way:Find("waterway")] then write_waterway(way, way:Find("waterway")) end

  if RELIEF_CLASSES[way:Find("natural")] then
    way:Layer("mountain_peak", false)
    way:MinZoom(13)
    way:Attribute("class", way:Find("natural"))
  end

  if AEROWAY_CLASSES[way:Find("aeroway")] then
    way:Layer("aeroway", false)
    way:Attribute("class", way:Find("aeroway"))
  end
end

return lines
