-- Taival's tilemaker profile: the OpenMapTiles schema with the additions listed in docs/offline-maps.md.
local areas = require("areas")
local lines = require("lines")
local points = require("points")
local relations = require("relations")
local routing = require("routing")
local transportation = require("transportation")

-- tilemaker 2 passes the OSM object to each callback. tilemaker 3 provides its methods as global functions instead.
local CURRENT_OBJECT = setmetatable({}, {
  __index = function(_, method_name)
    return function(_, ...) return _G[method_name](...) end
  end,
})

-- tilemaker skips nodes that have none of these keys.
node_keys = {
  "addr:housenumber", "aerialway", "amenity", "barrier", "highway", "historic", "leisure", "mountain_pass", "natural",
  "place", "railway", "shop", "tourism", "waterway",
}

-- tilemaker 2 requires both callbacks.
function init_function() end
function exit_function() end

function node_function(node)
  node = node or CURRENT_OBJECT
  points.write_node(node)
  routing.write_node(node)
end

-- Also receives multipolygon relations.
function way_function(way)
  way = way or CURRENT_OBJECT
  local membership = relations.read_membership(way)
  routing.write_way(way, membership.trail_name)
  transportation.write_way(way)
  lines.write_way(way)
  if membership.is_country_boundary then lines.write_country_boundary(way) end
  if way:IsClosed() then
    areas.write_area(way)
    points.write_area_label(way)
  end
end

function relation_scan_function(relation)
  relations.scan_relation(relation or CURRENT_OBJECT)
end

-- Receives the features of the only shapefile, the sea polygons.
function attribute_function()
  return { class = "ocean" }
end
