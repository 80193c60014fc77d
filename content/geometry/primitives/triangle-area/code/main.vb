' Pole trójkąta: z boków wzorem Herona, z wierzchołków wyznacznikiem.
' Wejście: n i m, potem n trójek boków oraz m trójek punktów (pary x y).
' Wyjście: dla każdej trójki pole albo BRAK, gdy nie tworzy ona trójkąta.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Structure Point
    Public X As Long
    Public Y As Long
End Structure

Module Program
    Function IsTriangle(a As Long, b As Long, c As Long) As Boolean
        ' Z tych trzech nierówności wynika też, że boki są dodatnie.
        Return a + b > c AndAlso a + c > b AndAlso b + c > a
    End Function

    ' Wzór Herona. Boki muszą spełniać warunek trójkąta.
    Function ComputeAreaFromSides(a As Long, b As Long, c As Long) As Double
        Dim p As Double = (a + b + c) / 2
        Return Math.Sqrt(p * (p - a) * (p - b) * (p - c))
    End Function

    ' Dla punktów współliniowych zwraca dokładnie zero.
    Function ComputeAreaFromVertices(
        a As Point, b As Point, c As Point
    ) As Double
        Dim crossProduct As Long =
            (b.X - a.X) * (c.Y - a.Y) - (b.Y - a.Y) * (c.X - a.X)
        Return Math.Abs(crossProduct) / 2
    End Function

    Function ReadPoint(tokens As Queue(Of String)) As Point
        Return New Point With {
            .X = Long.Parse(tokens.Dequeue()),
            .Y = Long.Parse(tokens.Dequeue())
        }
    End Function

    Sub PrintArea(area As Double)
        Console.WriteLine(If(area > 0, area.ToString("F4"), "BRAK"))
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim sideQueryCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim vertexQueryCount As Integer = Integer.Parse(tokens.Dequeue())
        For i As Integer = 1 To sideQueryCount
            Dim a As Long = Long.Parse(tokens.Dequeue())
            Dim b As Long = Long.Parse(tokens.Dequeue())
            Dim c As Long = Long.Parse(tokens.Dequeue())
            PrintArea(If(IsTriangle(a, b, c), ComputeAreaFromSides(a, b, c), 0))
        Next
        For i As Integer = 1 To vertexQueryCount
            Dim a As Point = ReadPoint(tokens)
            Dim b As Point = ReadPoint(tokens)
            Dim c As Point = ReadPoint(tokens)
            PrintArea(ComputeAreaFromVertices(a, b, c))
        Next
    End Sub
End Module
