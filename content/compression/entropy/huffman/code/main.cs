// Kodowanie Huffmana: buduje optymalny kod prefiksowy, koduje i dekoduje.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;

abstract record Node(int Weight);

record Leaf(int Weight, char Symbol) : Node(Weight);

record Branch(Node Left, Node Right) : Node(Left.Weight + Right.Weight);

static class Program
{
    // Tekst nie może być pusty.
    static Node BuildHuffmanTree(string text)
    {
        // Przy równych wagach pierwszy wychodzi węzeł dodany wcześniej.
        var queue = new PriorityQueue<Node, (int Weight, int Order)>();
        int order = 0;
        var counts = text.CountBy(symbol => symbol).OrderBy(pair => pair.Key);
        foreach (var (symbol, count) in counts)
        {
            queue.Enqueue(new Leaf(count, symbol), (count, order++));
        }
        while (queue.Count > 1)
        {
            var parent = new Branch(queue.Dequeue(), queue.Dequeue());
            queue.Enqueue(parent, (parent.Weight, order++));
        }
        return queue.Dequeue();
    }

    static void CollectCodes(Node node, string prefix,
                             IDictionary<char, string> codes)
    {
        if (node is Branch branch)
        {
            CollectCodes(branch.Left, prefix + "0", codes);
            CollectCodes(branch.Right, prefix + "1", codes);
        }
        else if (node is Leaf leaf)
        {
            // Korzeń będący liściem miałby puste słowo, więc dostaje 0.
            codes[leaf.Symbol] = prefix == "" ? "0" : prefix;
        }
    }

    static string EncodeText(string text, IDictionary<char, string> codes)
    {
        return string.Concat(text.Select(symbol => codes[symbol]));
    }

    static string DecodeBits(string bits, Node root)
    {
        var text = new StringBuilder();
        Node node = root;
        foreach (char bit in bits)
        {
            if (node is Branch branch)
            {
                node = bit == '0' ? branch.Left : branch.Right;
            }
            if (node is Leaf leaf)
            {
                text.Append(leaf.Symbol);
                node = root;
            }
        }
        return text.ToString();
    }

    static void Main()
    {
        string text = Console.ReadLine() ?? "";
        if (text == "")
        {
            Console.WriteLine(0);
            return;
        }
        Node root = BuildHuffmanTree(text);
        var codes = new SortedDictionary<char, string>();
        CollectCodes(root, "", codes);
        string bits = EncodeText(text, codes);
        Console.WriteLine(codes.Count);
        foreach (var (symbol, codeword) in codes)
        {
            Console.WriteLine($"{symbol} {codeword}");
        }
        Console.WriteLine(bits);
        Console.WriteLine(DecodeBits(bits, root));
    }
}
