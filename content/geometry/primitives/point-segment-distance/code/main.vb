' Odległość punktu od odcinka i od prostej.
' Wejście: q, a potem q trójek punktów A, B, P (całkowite pary x y).
' Wyjście: odległość P od odcinka AB i od prostej AB (BRAK, gdy A = B).
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Structure Point
    Public X As Long
    Public Y As Long
End Structure

Module Program
    Function ComputeCrossProduct(a As Point, b As Point, p As Point) As Long
        Return (b.X - a.X) * (p.Y - a.Y) - (b.Y - a.Y) * (p.X - a.X)
    End Function

    Function ComputeDotProduct(a As Point, b As Point, p As Point) As Long
        Return (b.X - a.X) * (p.X - a.X) + (b.Y - a.Y) * (p.Y - a.Y)
    End Function

    Function GetDistance(a As Point, b As Point) As Double
        Return Double.Hypot(b.X - a.X, b.Y - a.Y)
    End Function

    ' Dzieli pole równoległoboku przez podstawę. Wymaga różnych a i b.
    Function GetLineDistance(a As Point, b As Point, p As Point) As Double
        Return Math.Abs(ComputeCrossProduct(a, b, p)) / GetDistance(a, b)
    End Function

    Function GetSegmentDistance(a As Point, b As Point, p As Point) As Double
        Dim dotProduct As Long = ComputeDotProduct(a, b, p)
        Dim squaredLength As Long = ComputeDotProduct(a, b, b)
        ' Rzut wypada w a lub przed nim. Tu trafia też odcinek o długości zero.
        If dotProduct <= 0 Then
            Return GetDistance(p, a)
        End If
        If dotProduct >= squaredLength Then
            Return GetDistance(p, b)
        End If
        Return GetLineDistance(a, b, p)
    End Function

    Function ReadPoint(tokens As Queue(Of String)) As Point
        Return New Point With {
            .X = Long.Parse(tokens.Dequeue()),
            .Y = Long.Parse(tokens.Dequeue())
        }
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim queryCount As Integer = Integer.Parse(tokens.Dequeue())
        For i As Integer = 1 To queryCount
            Dim a As Point = ReadPoint(tokens)
            Dim b As Point = ReadPoint(tokens)
            Dim p As Point = ReadPoint(tokens)
            Dim lineText As String =
                If(a.Equals(b), "BRAK", $"{GetLineDistance(a, b, p):F4}")
            Console.WriteLine($"{GetSegmentDistance(a, b, p):F4} {lineText}")
        Next
    End Sub
End Module
