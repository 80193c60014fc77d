' Punkt w trójkącie: porównuje znaki trzech iloczynów wektorowych.
' Wejście: q, trzy wierzchołki x y, a potem q badanych punktów x y.
' Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Module Program
    Structure Point
        Public X As Long
        Public Y As Long
    End Structure

    Enum Location
        Inside
        Boundary
        Outside
    End Enum

    Function LocateInTriangle(
        a As Point, b As Point, c As Point, p As Point
    ) As Location
        ' Bez tego testu współliniowe wierzchołki miałyby za brzeg całą prostą.
        If Not IsInRange(p.X, {a.X, b.X, c.X}) OrElse
           Not IsInRange(p.Y, {a.Y, b.Y, c.Y}) Then
            Return Location.Outside
        End If
        Dim products As Long() = {
            ComputeCross(a, b, p), ComputeCross(b, c, p), ComputeCross(c, a, p)
        }
        ' Przeciwne znaki wykluczają punkt przy obu kierunkach obiegu.
        If products.Max() > 0 AndAlso products.Min() < 0 Then
            Return Location.Outside
        End If
        Return If(products.Contains(0L), Location.Boundary, Location.Inside)
    End Function

    ' Wynik jest dodatni, gdy p leży na lewo od wektora z a do b.
    Function ComputeCross(a As Point, b As Point, p As Point) As Long
        Return (b.X - a.X) * (p.Y - a.Y) - (b.Y - a.Y) * (p.X - a.X)
    End Function

    Function IsInRange(value As Long, coordinates As Long()) As Boolean
        Return coordinates.Min() <= value AndAlso value <= coordinates.Max()
    End Function

    Function ReadPoint(tokens As Queue(Of String)) As Point
        Dim x As Long = Long.Parse(tokens.Dequeue())
        Dim y As Long = Long.Parse(tokens.Dequeue())
        Return New Point With {.X = x, .Y = y}
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim labels As String() = {"TAK", "BRZEG", "NIE"}
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim q As Integer = Integer.Parse(tokens.Dequeue())
        Dim a As Point = ReadPoint(tokens)
        Dim b As Point = ReadPoint(tokens)
        Dim c As Point = ReadPoint(tokens)
        For i As Integer = 1 To q
            Dim p As Point = ReadPoint(tokens)
            Console.WriteLine(labels(LocateInTriangle(a, b, c, p)))
        Next
    End Sub
End Module
