# Modele barw: przelicza barwę z RGB na HSV i CMYK oraz z powrotem.
# Wejście: q, a potem q wierszy: RGB r g b, HSV h s v albo CMYK c m y k.
# Wyjście: dla barwy RGB jej zapis w HSV i CMYK, dla pozostałych w RGB.

def convert_rgb_to_hsv(r, g, b)
  low, high = [r, g, b].minmax
  delta = high - low
  # Szarość nie ma odcienia, więc umownie przyjmujemy 0.
  return [0, 0, high / 255.0] if delta.zero?

  hue =
    case high
    when r then 60.0 * (g - b) / delta
    when g then 120 + 60.0 * (b - r) / delta
    else 240 + 60.0 * (r - g) / delta
    end
  [hue % 360, delta.fdiv(high), high / 255.0]
end

def convert_hsv_to_rgb(h, s, v)
  high = 255 * v
  low = high * (1 - s)
  # W każdym wycinku koła barw zmienia się tylko środkowa składowa.
  sector, fraction = (h / 60.0).divmod(1)
  offset = (high - low) * fraction
  channels_by_sector = [
    [high, low + offset, low],
    [high - offset, high, low],
    [low, high, low + offset],
    [low, high - offset, high],
    [low + offset, low, high],
    [high, low, high - offset]
  ]
  channels_by_sector[sector % 6].map(&:round)
end

def convert_rgb_to_cmyk(r, g, b)
  high = [r, g, b].max.to_f
  return [0, 0, 0, 1] if high.zero?

  [1 - r / high, 1 - g / high, 1 - b / high, 1 - high / 255]
end

def convert_cmyk_to_rgb(c, m, y, k)
  high = 255 * (1 - k)
  [c, m, y].map { |ink| (high * (1 - ink)).round }
end

def main
  gets.to_i.times do
    model, *tokens = gets.split
    color = tokens.map(&:to_f)
    case model
    when 'RGB'
      puts format('HSV %.3f %.3f %.3f', *convert_rgb_to_hsv(*color))
      puts format('CMYK %.3f %.3f %.3f %.3f', *convert_rgb_to_cmyk(*color))
    when 'HSV'
      puts "RGB #{convert_hsv_to_rgb(*color).join(' ')}"
    when 'CMYK'
      puts "RGB #{convert_cmyk_to_rgb(*color).join(' ')}"
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
