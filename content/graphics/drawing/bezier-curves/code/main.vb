' Algorytm de Casteljau: przybliża krzywą Béziera łamaną.
' Wejście: stopień n, liczba odcinków k, a potem n + 1 punktów (pary x y).
' Wyjście: k + 1 punktów krzywej dla t = 0, 1/k, ..., 1.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Structure Point
    Public X As Double
    Public Y As Double
End Structure

Module Program
    Function InterpolatePoints(a As Point, b As Point, t As Double) As Point
        Return New Point With {
            .X = (1 - t) * a.X + t * b.X,
            .Y = (1 - t) * a.Y + t * b.Y
        }
    End Function

    Function EvaluateBezier(controlPoints As Point(), t As Double) As Point
        Dim points As New List(Of Point)(controlPoints)
        ' Każda runda zostawia na początku kopii o jeden punkt mniej.
        For pointCount As Integer = points.Count - 1 To 1 Step -1
            For i As Integer = 0 To pointCount - 1
                points(i) = InterpolatePoints(points(i), points(i + 1), t)
            Next
        Next
        Return points(0)
    End Function

    Function FlattenBezier(
        controlPoints As Point(), segmentCount As Integer
    ) As Point()
        Dim polyline(segmentCount) As Point
        ' Dzielenie, inaczej niż sumowanie kroków, daje na końcu dokładnie 1.
        For j As Integer = 0 To segmentCount
            polyline(j) = EvaluateBezier(controlPoints, j / segmentCount)
        Next
        Return polyline
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim degree As Integer = Integer.Parse(tokens.Dequeue())
        Dim segmentCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim controlPoints(degree) As Point
        For i As Integer = 0 To degree
            controlPoints(i).X = Double.Parse(tokens.Dequeue())
            controlPoints(i).Y = Double.Parse(tokens.Dequeue())
        Next
        For Each point As Point In FlattenBezier(controlPoints, segmentCount)
            Console.WriteLine($"{point.X:F4} {point.Y:F4}")
        Next
    End Sub
End Module
