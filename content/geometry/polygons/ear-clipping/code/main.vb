' Obcinanie uszu: dzieli wielokąt prosty na trójkąty.
' Wejście: n, a potem n kolejnych wierzchołków x y.
' Wyjście: n - 2 trójek numerów wierzchołków albo BRAK, gdy zabraknie uszu.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Module Program
    Structure Point
        Public X As Long
        Public Y As Long
    End Structure

    ' Zwraca pustą listę, gdy zabraknie uszu.
    Function ClipEars(polygon As Point()) As List(Of Integer())
        Dim remaining = Enumerable.Range(0, polygon.Length).ToList()
        If IsClockwise(polygon) Then
            remaining.Reverse()
        End If
        ' Flaga ears(i) dotyczy wierzchołka remaining(i).
        Dim ears As New List(Of Boolean)
        For i = 0 To remaining.Count - 1
            ears.Add(IsEar(polygon, remaining, i))
        Next
        Dim triangles As New List(Of Integer())
        While remaining.Count >= 3
            Dim i = ears.IndexOf(True)
            If i = -1 Then
                Return New List(Of Integer())
            End If
            triangles.Add(GetTriangle(remaining, i))
            remaining.RemoveAt(i)
            ears.RemoveAt(i)
            ' Wynik testu mógł się zmienić tylko u sąsiadów obciętego ucha.
            Dim count = remaining.Count
            For Each neighbor In {(i + count - 1) Mod count, i Mod count}
                ears(neighbor) = IsEar(polygon, remaining, neighbor)
            Next
        End While
        Return triangles
    End Function

    Function IsEar(
        polygon As Point(), remaining As List(Of Integer), i As Integer
    ) As Boolean
        Dim triangle = GetTriangle(remaining, i)
        Dim a = polygon(triangle(0))
        Dim b = polygon(triangle(1))
        Dim c = polygon(triangle(2))
        If ComputeCross(a, b, c) <= 0 Then
            Return False
        End If
        Dim others = remaining.Except(triangle)
        Return Not others.Any(Function(v) IsInTriangle(a, b, c, polygon(v)))
    End Function

    Function GetTriangle(
        remaining As List(Of Integer), i As Integer
    ) As Integer()
        Dim count = remaining.Count
        Dim previous = remaining((i + count - 1) Mod count)
        Return {previous, remaining(i), remaining((i + 1) Mod count)}
    End Function

    Function IsInTriangle(
        a As Point, b As Point, c As Point, p As Point
    ) As Boolean
        ' Brzeg też się liczy: cięcie nie może przejść przez wierzchołek.
        Return ComputeCross(a, b, p) >= 0 AndAlso
            ComputeCross(b, c, p) >= 0 AndAlso
            ComputeCross(c, a, p) >= 0
    End Function

    Function IsClockwise(polygon As Point()) As Boolean
        Dim doubledArea As Long = 0
        For i = 2 To polygon.Length - 1
            doubledArea += ComputeCross(polygon(0), polygon(i - 1), polygon(i))
        Next
        Return doubledArea < 0
    End Function

    Function ComputeCross(a As Point, b As Point, p As Point) As Long
        Return (b.X - a.X) * (p.Y - a.Y) - (b.Y - a.Y) * (p.X - a.X)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n = Integer.Parse(tokens(0))
        Dim polygon(n - 1) As Point
        For i = 0 To n - 1
            polygon(i).X = Long.Parse(tokens(2 * i + 1))
            polygon(i).Y = Long.Parse(tokens(2 * i + 2))
        Next
        Dim triangles = ClipEars(polygon)
        If triangles.Count = 0 Then
            Console.WriteLine("BRAK")
        End If
        For Each triangle In triangles
            Console.WriteLine(String.Join(" ", triangle))
        Next
    End Sub
End Module
