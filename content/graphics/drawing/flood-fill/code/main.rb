# Wypełnianie obszaru: przemalowuje jednobarwny obszar wskazanego piksela.
# Wejście: szerokość i wysokość, wiersze obrazu, piksel x y, nowy kolor (znak).
# Wyjście: liczba zmienionych pikseli i obraz po wypełnieniu.

OFFSETS = [[0, -1], [1, 0], [0, 1], [-1, 0]].freeze

def inside?(image, x, y)
  y.between?(0, image.size - 1) && x.between?(0, image[y].size - 1)
end

def flood_fill(image, start_x, start_y, new_color)
  old_color = image[start_y][start_x]
  # Bez zmiany koloru nie dałoby się rozpoznać odwiedzonych pikseli.
  return 0 if old_color == new_color

  image[start_y][start_x] = new_color
  queue = [[start_x, start_y]]
  filled_count = 0
  until queue.empty?
    pixel_x, pixel_y = queue.shift
    filled_count += 1
    OFFSETS.each do |dx, dy|
      x = pixel_x + dx
      y = pixel_y + dy
      next unless inside?(image, x, y) && image[y][x] == old_color

      # Malujemy od razu, aby piksel trafił do kolejki tylko raz.
      image[y][x] = new_color
      queue << [x, y]
    end
  end
  filled_count
end

def main
  _width, _height, *rows, x, y, new_color = $stdin.read.split
  image = rows.map(&:chars)
  puts flood_fill(image, x.to_i, y.to_i, new_color)
  puts image.map(&:join)
end

main if __FILE__ == $PROGRAM_NAME
