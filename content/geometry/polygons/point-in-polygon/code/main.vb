' Punkt w wielokącie: liczy przecięcia brzegu z półprostą biegnącą w prawo.
' Wejście: n i q, n kolejnych wierzchołków x y, a potem q punktów x y.
' Wyjście: dla każdego punktu TAK (wnętrze), BRZEG albo NIE.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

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

    Function LocateInPolygon(polygon As Point(), p As Point) As Location
        Dim crossingCount = 0
        For i = 0 To polygon.Length - 1
            Dim u = polygon(i)
            Dim v = polygon((i + 1) Mod polygon.Length)
            Dim cross = (v.X - u.X) * (p.Y - u.Y) - (v.Y - u.Y) * (p.X - u.X)
            If cross = 0 AndAlso IsBetween(u, v, p) Then
                Return Location.Boundary
            End If
            ' Wierzchołek na wysokości p traktujemy jak leżący pod półprostą.
            Dim isUpward = u.Y <= p.Y AndAlso p.Y < v.Y
            Dim isDownward = v.Y <= p.Y AndAlso p.Y < u.Y
            If (isUpward AndAlso cross > 0) OrElse
               (isDownward AndAlso cross < 0) Then
                crossingCount += 1
            End If
        Next
        Return If(crossingCount Mod 2 = 1, Location.Inside, Location.Outside)
    End Function

    Function IsBetween(u As Point, v As Point, p As Point) As Boolean
        ' Punkt prostej leży poza odcinkiem, gdy ma oba końce po jednej stronie.
        Return (u.X - p.X) * (v.X - p.X) + (u.Y - p.Y) * (v.Y - p.Y) <= 0
    End Function

    Function ReadPoint(tokens As Queue(Of String)) As Point
        Dim x = Long.Parse(tokens.Dequeue())
        Dim y = Long.Parse(tokens.Dequeue())
        Return New Point With {.X = x, .Y = y}
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim labels = {"TAK", "BRZEG", "NIE"}
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim q = Integer.Parse(tokens.Dequeue())
        Dim polygon(n - 1) As Point
        For i = 0 To n - 1
            polygon(i) = ReadPoint(tokens)
        Next
        For i = 1 To q
            Dim p = ReadPoint(tokens)
            Console.WriteLine(labels(LocateInPolygon(polygon, p)))
        Next
    End Sub
End Module
