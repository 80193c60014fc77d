// Przechodzenie drzewa binarnego w głąb i poziomami.
// Wejście: n, a potem n węzłów: etykieta i numery dzieci (-1 to brak).
// Wyjście: preorder, inorder, postorder, kolejność poziomami i wysokość.
#include <algorithm>
#include <functional>
#include <iostream>
#include <queue>
#include <string>
#include <vector>

struct Node {
    std::string label;
    const Node* left = nullptr;
    const Node* right = nullptr;
};

using Visitor = std::function<void(const std::string&)>;

void traverse_preorder(const Node* node, const Visitor& visit) {
    if (node) {
        visit(node->label);
        traverse_preorder(node->left, visit);
        traverse_preorder(node->right, visit);
    }
}

void traverse_inorder(const Node* node, const Visitor& visit) {
    if (node) {
        traverse_inorder(node->left, visit);
        visit(node->label);
        traverse_inorder(node->right, visit);
    }
}

void traverse_postorder(const Node* node, const Visitor& visit) {
    if (node) {
        traverse_postorder(node->left, visit);
        traverse_postorder(node->right, visit);
        visit(node->label);
    }
}

void traverse_level_order(const Node* root, const Visitor& visit) {
    std::queue<const Node*> queue;
    if (root) {
        queue.push(root);
    }
    while (!queue.empty()) {
        const Node* node = queue.front();
        queue.pop();
        visit(node->label);
        for (const Node* child : {node->left, node->right}) {
            if (child) {
                queue.push(child);
            }
        }
    }
}

// Liczymy krawędzie: liść ma wysokość 0, a puste drzewo -1.
int get_height(const Node* node) {
    if (!node) {
        return -1;
    }
    return 1 + std::max(get_height(node->left), get_height(node->right));
}

template <typename Traversal>
void print_traversal(Traversal traverse, const Node* root) {
    const char* separator = "";
    traverse(root, [&separator](const std::string& label) {
        std::cout << separator << label;
        separator = " ";
    });
    std::cout << '\n';
}

int main() {
    int n;
    std::cin >> n;
    std::vector<Node> nodes(n);
    for (Node& node : nodes) {
        int left, right;
        std::cin >> node.label >> left >> right;
        node.left = left >= 0 ? &nodes[left] : nullptr;
        node.right = right >= 0 ? &nodes[right] : nullptr;
    }
    const Node* root = n > 0 ? &nodes[0] : nullptr;
    print_traversal(traverse_preorder, root);
    print_traversal(traverse_inorder, root);
    print_traversal(traverse_postorder, root);
    print_traversal(traverse_level_order, root);
    std::cout << get_height(root) << '\n';
}
