' Przynależność punktu do odcinka: dokładny test na liczbach całkowitych.
' Wejście: q, a potem q trójek punktów A, B, P (pary x y).
' Wyjście: dla każdej trójki TAK, jeśli P należy do odcinka AB, albo NIE.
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

    ' Granice a i b mogą być podane w dowolnej kolejności.
    Function IsBetween(a As Long, b As Long, value As Long) As Boolean
        Return Math.Min(a, b) <= value AndAlso value <= Math.Max(a, b)
    End Function

    Function IsOnSegment(a As Point, b As Point, p As Point) As Boolean
        If ComputeCrossProduct(a, b, p) <> 0 Then
            Return False
        End If
        ' Badamy obie współrzędne, bo odcinek może być pionowy albo poziomy.
        Return IsBetween(a.X, b.X, p.X) AndAlso IsBetween(a.Y, b.Y, p.Y)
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
            Console.WriteLine(If(IsOnSegment(a, b, p), "TAK", "NIE"))
        Next
    End Sub
End Module
