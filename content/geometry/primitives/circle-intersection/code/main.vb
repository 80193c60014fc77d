' Przecięcie okręgów: znajduje punkty wspólne dwóch okręgów.
' Wejście: q, a potem q par okręgów (całkowite trójki x y r, r > 0).
' Wyjście: liczba punktów i ich współrzędne albo INF (ten sam okrąg).
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Structure Circle
    Public X As Long
    Public Y As Long
    Public Radius As Long
End Structure

Module Program
    ' Okręgi a i b nie mogą się pokrywać.
    Function IntersectCircles(
        a As Circle, b As Circle
    ) As (X As Double, Y As Double)()
        Dim dx As Long = b.X - a.X
        Dim dy As Long = b.Y - a.Y
        Dim sum As Long = a.Radius + b.Radius
        Dim difference As Long = a.Radius - b.Radius
        ' O liczbie punktów decydują znaki dwóch dokładnych liczb całkowitych.
        Dim squaredDistance As Long = dx * dx + dy * dy
        Dim outerSlack As Long = sum * sum - squaredDistance
        Dim innerSlack As Long = squaredDistance - difference * difference
        If outerSlack < 0 OrElse innerSlack < 0 Then
            Return {}
        End If

        ' Suma promieni razy ich różnica to różnica ich kwadratów.
        Dim denominator As Double = 2 * squaredDistance
        Dim t As Double = (squaredDistance + sum * difference) / denominator
        Dim midpoint = (X:=a.X + t * dx, Y:=a.Y + t * dy)
        If outerSlack = 0 OrElse innerSlack = 0 Then
            Return {midpoint}
        End If

        ' Ze środka cięciwy idziemy w obie strony wzdłuż wektora (-dy, dx).
        ' Iloczyn liczymy w typie Double, bo może przekroczyć 64 bity.
        Dim k As Double = Math.Sqrt(CDbl(outerSlack) * innerSlack) / denominator
        Return {
            (midpoint.X - k * dy, midpoint.Y + k * dx),
            (midpoint.X + k * dy, midpoint.Y - k * dx)
        }
    End Function

    Function ReadCircle(tokens As Queue(Of String)) As Circle
        Return New Circle With {
            .X = Long.Parse(tokens.Dequeue()),
            .Y = Long.Parse(tokens.Dequeue()),
            .Radius = Long.Parse(tokens.Dequeue())
        }
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim queryCount As Integer = Integer.Parse(tokens.Dequeue())
        For i As Integer = 1 To queryCount
            Dim a As Circle = ReadCircle(tokens)
            Dim b As Circle = ReadCircle(tokens)
            If a.Equals(b) Then
                Console.WriteLine("INF")
                Continue For
            End If
            Dim points = IntersectCircles(a, b)
            Console.Write(points.Length)
            For Each point In points
                Console.Write($" {point.X:F4} {point.Y:F4}")
            Next
            Console.WriteLine()
        Next
    End Sub
End Module
