# Rysowanie okręgu: algorytm punktu środkowego na obrazie ze znaków.
# Wejście: szerokość, wysokość i q, a potem q okręgów (środek x y, promień).
# Wyjście: obraz, w którym # oznacza piksel okręgu, a kropka tło.

def set_pixel(image, x, y)
  return unless y.between?(0, image.size - 1)
  return unless x.between?(0, image[y].size - 1)

  image[y][x] = '#'
end

def draw_midpoint_circle(image, center_x, center_y, radius)
  x = 0
  y = radius
  # Ujemna wartość oznacza, że punkt (x + 1, y - 1/2) leży w kole.
  decision = 1 - radius
  while x <= y
    [x, -x].product([y, -y]) do |dx, dy|
      set_pixel(image, center_x + dx, center_y + dy)
      set_pixel(image, center_x + dy, center_y + dx)
    end
    # Przyrosty liczymy ze współrzędnych sprzed kroku.
    if decision.negative?
      decision += 2 * x + 3
    else
      decision += 2 * (x - y) + 5
      y -= 1
    end
    x += 1
  end
end

def main
  width, height, circle_count, *numbers = $stdin.read.split.map(&:to_i)
  image = Array.new(height) { '.' * width }
  numbers.each_slice(3).first(circle_count).each do |x, y, radius|
    draw_midpoint_circle(image, x, y, radius)
  end
  puts image
end

main if __FILE__ == $PROGRAM_NAME
