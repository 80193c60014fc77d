// Drzewo czwórkowe: wyszukuje punkty leżące w prostokątnym oknie.
// Wejście: bok (potęga dwójki), pojemność, n, q, n punktów i q okien.
// Wyjście: dla każdego okna liczba punktów i ich numery.
#include <algorithm>
#include <cstddef>
#include <iostream>
#include <vector>

struct Point {
    int x, y, id;
};

// Brzeg należy do okna.
struct Window {
    int x1, y1, x2, y2;

    bool contains_point(const Point& point) const {
        return x1 <= point.x && point.x <= x2 && y1 <= point.y && point.y <= y2;
    }
};

// Węzeł obejmuje kwadrat [x, x + size) na [y, y + size).
class Quadtree {
public:
    Quadtree(int x, int y, int size, std::size_t capacity)
        : x_(x), y_(y), size_(size), capacity_(capacity) {}

    void insert_point(const Point& point) {
        if (!children_.empty()) {
            const int column = point.x < x_ + size_ / 2 ? 0 : 1;
            const int row = point.y < y_ + size_ / 2 ? 0 : 1;
            children_[2 * row + column].insert_point(point);
            return;
        }
        points_.push_back(point);
        // W kwadracie o boku 1 punkty są równe, więc podział nic nie da.
        if (points_.size() > capacity_ && size_ > 1) {
            split_leaf();
        }
    }

    // Dopisuje do ids numery punktów leżących w oknie.
    void collect_ids(const Window& window, std::vector<int>& ids) const {
        if (!overlaps_window(window)) {
            return;
        }
        for (const Point& point : points_) {
            if (window.contains_point(point)) {
                ids.push_back(point.id);
            }
        }
        for (const Quadtree& child : children_) {
            child.collect_ids(window, ids);
        }
    }

private:
    int x_, y_, size_;
    std::size_t capacity_;
    std::vector<Point> points_;
    std::vector<Quadtree> children_;

    bool overlaps_window(const Window& window) const {
        const bool overlaps_x = window.x1 < x_ + size_ && x_ <= window.x2;
        const bool overlaps_y = window.y1 < y_ + size_ && y_ <= window.y2;
        return overlaps_x && overlaps_y;
    }

    void split_leaf() {
        const int half = size_ / 2;
        for (const int y : {y_, y_ + half}) {
            for (const int x : {x_, x_ + half}) {
                children_.emplace_back(x, y, half, capacity_);
            }
        }
        for (const Point& point : points_) {
            insert_point(point);
        }
        points_.clear();
    }
};

int main() {
    int size, capacity, n, q;
    std::cin >> size >> capacity >> n >> q;
    Quadtree tree(0, 0, size, capacity);
    for (int id = 0; id < n; ++id) {
        int x, y;
        std::cin >> x >> y;
        tree.insert_point({x, y, id});
    }
    for (int i = 0; i < q; ++i) {
        Window window;
        std::cin >> window.x1 >> window.y1 >> window.x2 >> window.y2;
        std::vector<int> ids;
        tree.collect_ids(window, ids);
        std::sort(ids.begin(), ids.end());
        std::cout << ids.size();
        for (const int id : ids) {
            std::cout << ' ' << id;
        }
        std::cout << '\n';
    }
}
