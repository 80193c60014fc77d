' Algorytm Grahama: otoczka wypukła z punktów posortowanych według kąta.
' Wejście: n (co najmniej 1), a potem n punktów x y.
' Wyjście: liczba wierzchołków i one same, przeciwnie do wskazówek zegara.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Structure Point
    Public X As Long
    Public Y As Long
End Structure

Module Program
    ' Wynik dodatni oznacza skręt w lewo, a zero punkty współliniowe.
    Function ComputeTurn(a As Point, b As Point, c As Point) As Long
        Return (b.X - a.X) * (c.Y - a.Y) - (b.Y - a.Y) * (c.X - a.X)
    End Function

    Function ComputeSquaredDistance(a As Point, b As Point) As Long
        Return (b.X - a.X) * (b.X - a.X) + (b.Y - a.Y) * (b.Y - a.Y)
    End Function

    Function CompareAngles(pivot As Point, a As Point, b As Point) As Integer
        Dim turn = ComputeTurn(pivot, a, b)
        If turn <> 0 Then
            Return -Math.Sign(turn)
        End If
        ' Bliższy punkt musi być pierwszy, żeby dalszy zdjął go ze stosu.
        Dim distanceToA = ComputeSquaredDistance(pivot, a)
        Dim distanceToB = ComputeSquaredDistance(pivot, b)
        Return distanceToA.CompareTo(distanceToB)
    End Function

    Function GrahamScan(points As Point()) As List(Of Point)
        Dim pivot = points.MinBy(Function(p) (p.Y, p.X))
        Dim others = points.Where(Function(p) Not p.Equals(pivot)).ToList()
        others.Sort(Function(a, b) CompareAngles(pivot, a, b))

        ' Stos zawiera otoczkę punktów rozpatrzonych do tej pory.
        Dim hull As New List(Of Point) From {pivot}
        For Each p In others
            While hull.Count >= 2 AndAlso
                  ComputeTurn(hull(hull.Count - 2), hull.Last(), p) <= 0
                hull.RemoveAt(hull.Count - 1)
            End While
            hull.Add(p)
        Next
        Return hull
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim points(Integer.Parse(tokens(0)) - 1) As Point
        For i = 0 To points.Length - 1
            points(i).X = Long.Parse(tokens(2 * i + 1))
            points(i).Y = Long.Parse(tokens(2 * i + 2))
        Next

        Dim hull = GrahamScan(points)

        Console.WriteLine(hull.Count)
        For Each vertex In hull
            Console.WriteLine($"{vertex.X} {vertex.Y}")
        Next
    End Sub
End Module
