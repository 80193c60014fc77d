' Algorytm Douglasa-Peuckera: upraszcza łamaną z zadaną tolerancją.
' Wejście: n i tolerancja, a potem n kolejnych punktów x y.
' Wyjście: liczba zachowanych punktów, a pod nią ich indeksy.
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

    Function DouglasPeucker(points As Point(), tolerance As Long) As Integer()
        Dim n = points.Length
        Dim isKept(n - 1) As Boolean
        Dim stack As New Stack(Of (First As Integer, Last As Integer))
        stack.Push((0, n - 1))
        While stack.Count > 0
            Dim range = stack.Pop()
            If range.Last - range.First < 2 Then
                Continue While
            End If
            Dim a = points(range.First)
            Dim b = points(range.Last)
            Dim farthest = range.First
            Dim maxError As Long = 0
            For i = range.First + 1 To range.Last - 1
                Dim pointError = ComputeError(a, b, points(i))
                If pointError > maxError Then
                    maxError = pointError
                    farthest = i
                End If
            Next
            If maxError > tolerance * tolerance * ComputeScale(a, b) Then
                isKept(farthest) = True
                stack.Push((farthest, range.Last))
                stack.Push((range.First, farthest))
            End If
        End While
        Dim indexes = From index In Enumerable.Range(0, n)
                      Where index = 0 OrElse index = n - 1 OrElse isKept(index)
        Return indexes.ToArray()
    End Function

    ' Zwraca kwadrat odległości p od odcinka ab pomnożony przez skalę.
    Function ComputeError(a As Point, b As Point, p As Point) As Long
        Dim scale = ComputeScale(a, b)
        ' Iloczyn skalarny mówi, czy rzut p wypada poza odcinkiem.
        Dim dot = (b.X - a.X) * (p.X - a.X) + (b.Y - a.Y) * (p.Y - a.Y)
        If dot <= 0 Then
            Return ComputeSquaredDistance(a, p) * scale
        End If
        If dot >= scale Then
            Return ComputeSquaredDistance(b, p) * scale
        End If
        Dim cross = (b.X - a.X) * (p.Y - a.Y) - (b.Y - a.Y) * (p.X - a.X)
        Return cross * cross
    End Function

    Function ComputeScale(a As Point, b As Point) As Long
        ' Skala zastępuje dzielenie. Musi być dodatnia także dla a = b.
        Return Math.Max(ComputeSquaredDistance(a, b), 1L)
    End Function

    Function ComputeSquaredDistance(a As Point, b As Point) As Long
        Return (b.X - a.X) * (b.X - a.X) + (b.Y - a.Y) * (b.Y - a.Y)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim tolerance = Long.Parse(tokens.Dequeue())
        Dim points(n - 1) As Point
        For i = 0 To n - 1
            points(i).X = Long.Parse(tokens.Dequeue())
            points(i).Y = Long.Parse(tokens.Dequeue())
        Next
        Dim indexes = DouglasPeucker(points, tolerance)
        Console.WriteLine(indexes.Length)
        Console.WriteLine(String.Join(" ", indexes))
    End Sub
End Module
