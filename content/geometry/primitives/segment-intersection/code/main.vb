' Przecinanie się odcinków: znajduje punkt wspólny odcinków AB i CD.
' Wejście: q, a potem q czwórek punktów A, B, C, D (całkowite pary x y).
' Wyjście: dla każdej czwórki TAK i punkt wspólny albo NIE.
Option Strict On
Option Infer On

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

    ' Mnożymy same znaki, bo iloczyn wyznaczników mógłby przekroczyć 64 bity.
    Function HaveOppositeSigns(first As Long, second As Long) As Boolean
        Return Math.Sign(first) * Math.Sign(second) < 0
    End Function

    Function IsBetween(a As Long, b As Long, value As Long) As Boolean
        Return Math.Min(a, b) <= value AndAlso value <= Math.Max(a, b)
    End Function

    Function IsOnSegment(a As Point, b As Point, p As Point) As Boolean
        Return ComputeCrossProduct(a, b, p) = 0 AndAlso
            IsBetween(a.X, b.X, p.X) AndAlso IsBetween(a.Y, b.Y, p.Y)
    End Function

    Function IntersectSegments(
        a As Point, b As Point, c As Point, d As Point
    ) As (X As Double, Y As Double)?
        Dim detA As Long = ComputeCrossProduct(c, d, a)
        Dim detB As Long = ComputeCrossProduct(c, d, b)
        Dim detC As Long = ComputeCrossProduct(a, b, c)
        Dim detD As Long = ComputeCrossProduct(a, b, d)
        If HaveOppositeSigns(detA, detB) AndAlso
                HaveOppositeSigns(detC, detD) Then
            ' Wzdłuż AB wyznacznik zmienia się liniowo i zeruje się dla t.
            Dim t As Double = detA / (detA - detB)
            Return (a.X + t * (b.X - a.X), a.Y + t * (b.Y - a.Y))
        End If
        ' Odcinki, które się nie krzyżują, mogą się jeszcze stykać lub nakładać.
        For Each p As Point In {a, b, c, d}
            If IsOnSegment(a, b, p) AndAlso IsOnSegment(c, d, p) Then
                Return (CDbl(p.X), CDbl(p.Y))
            End If
        Next
        Return Nothing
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
            Dim c As Point = ReadPoint(tokens)
            Dim d As Point = ReadPoint(tokens)
            Dim intersection = IntersectSegments(a, b, c, d)
            If intersection.HasValue Then
                Dim p = intersection.Value
                Console.WriteLine($"TAK {p.X:F4} {p.Y:F4}")
            Else
                Console.WriteLine("NIE")
            End If
        Next
    End Sub
End Module
