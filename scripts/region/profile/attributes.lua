local attributes = {}

attributes.MIN_ZOOM = 6
attributes.MAX_ZOOM = 14

local NAME_KEYS = { "name:en", "name:fi" }
local METRES_PER_PIXEL_AT_ZOOM_0 = 78271

function attributes.create_set(values)
  local set = {}
  for _, value in ipairs(values) do set[value] = true end
  return set
end

-- Writes nothing when `value` is nil or empty.
function attributes.write_text(object, key, value)
  if value and value ~= "" then object:Attribute(key, value) end
end

function attributes.copy_tags(object, keys)
  for _, key in ipairs(keys) do attributes.write_text(object, key, object:Find(key)) end
end

-- A translation is written only when it differs from the local name.
function attributes.write_names(object)
  local name = object:Find("name")
  attributes.write_text(object, "name", name)
  for _, key in ipairs(NAME_KEYS) do
    if object:Find(key) ~= name then attributes.write_text(object, key, object:Find(key)) end
  end
  if object:Find("int_name") ~= name then attributes.write_text(object, "name:latin", object:Find("int_name")) end
end

-- `rules` is a list of { key, { value = result } }. Returns the result and the tag value of the first match.
function attributes.match_tags(object, rules)
  for _, rule in ipairs(rules) do
    local value = object:Find(rule[1])
    if rule[2][value] then return rule[2][value], value end
  end
end

-- The lowest zoom at which the area is about `side_px` pixels across.
function attributes.get_area_min_zoom(area, side_px)
  local side_m = math.sqrt(math.max(area:Area(), 1))
  local zoom = math.ceil(math.log(side_px * METRES_PER_PIXEL_AT_ZOOM_0 / side_m) / math.log(2))
  return math.min(math.max(zoom, attributes.MIN_ZOOM), attributes.MAX_ZOOM)
end

return attributes
