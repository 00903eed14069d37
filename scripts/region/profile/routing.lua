-- The `routing` layer is never drawn. It carries OSM tags verbatim, so that the access and cost rules stay in the app.
local attributes = require("attributes")

local routing = {}

local EXCLUDED_HIGHWAYS = attributes.create_set({ "motorway", "motorway_link", "proposed", "construction" })
local WAY_TAGS = {
  "highway", "route", "name", "ref", "foot", "access", "sac_scale", "via_ferrata_scale", "service", "footway",
  "junction", "area", "motorroad", "smoothness", "bridge", "tunnel", "layer", "conveying",
  "oneway:foot",
}
local BARRIER_TAGS = { "barrier", "foot", "access", "locked" }

-- Reduces the `sidewalk:*` tags to a value of the `sidewalk` tag.
local function get_sidewalk(way)
  if way:Holds("sidewalk") then return way:Find("sidewalk") end
  local values = attributes.create_set({
    way:Find("sidewalk:both"), way:Find("sidewalk:left"), way:Find("sidewalk:right"),
  })
  for _, value in ipairs({ "yes", "separate", "no" }) do
    if values[value] then return value end
  end
end

function routing.write_way(way, trail_name)
  local is_highway = way:Holds("highway") and not EXCLUDED_HIGHWAYS[way:Find("highway")]
  if not is_highway and way:Find("route") ~= "ferry" then return end
  if way:Find("type") == "multipolygon" then return end

  way:Layer("routing", false)
  attributes.copy_tags(way, WAY_TAGS)
  attributes.write_text(way, "sidewalk", get_sidewalk(way))
  attributes.write_text(way, "trail_name", trail_name)
end

function routing.write_node(node)
  if not node:Holds("barrier") then return end
  node:Layer("routing", false)
  attributes.copy_tags(node, BARRIER_TAGS)
end

return routing
