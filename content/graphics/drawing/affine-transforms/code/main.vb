' Przekształcenia afiniczne: składa je w jedną macierz i przelicza punkty.
' Wejście: k i n, k przekształceń (T e f, S a d, H b, R stopnie), n par x y.
' Wyjście: dwa górne wiersze macierzy, a potem przekształcone punkty.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Module Program
    Function CreateTranslation(dx As Double, dy As Double) As Double(,)
        Return {{1, 0, dx}, {0, 1, dy}, {0, 0, 1}}
    End Function

    Function CreateScaling(scaleX As Double, scaleY As Double) As Double(,)
        Return {{scaleX, 0, 0}, {0, scaleY, 0}, {0, 0, 1}}
    End Function

    Function CreateShear(factor As Double) As Double(,)
        Return {{1, factor, 0}, {0, 1, 0}, {0, 0, 1}}
    End Function

    Function CreateRotation(degrees As Double) As Double(,)
        Dim radians As Double = degrees * Math.PI / 180
        Dim sine As Double = Math.Sin(radians)
        Dim cosine As Double = Math.Cos(radians)
        Return {{cosine, -sine, 0}, {sine, cosine, 0}, {0, 0, 1}}
    End Function

    ' Punkt jest kolumną, więc późniejszy ruch stoi w iloczynie po lewej.
    Function ComposeTransforms(
        first As Double(,), second As Double(,)
    ) As Double(,)
        Dim product(2, 2) As Double
        For i As Integer = 0 To 2
            For j As Integer = 0 To 2
                For k As Integer = 0 To 2
                    product(i, j) += second(i, k) * first(k, j)
                Next
            Next
        Next
        Return product
    End Function

    Function TransformPoint(
        matrix As Double(,), x As Double, y As Double
    ) As (X As Double, Y As Double)
        Return (matrix(0, 0) * x + matrix(0, 1) * y + matrix(0, 2),
                matrix(1, 0) * x + matrix(1, 1) * y + matrix(1, 2))
    End Function

    Function ReadTransform(tokens As Queue(Of String)) As Double(,)
        Dim symbol As String = tokens.Dequeue()
        Dim first As Double = Double.Parse(tokens.Dequeue())
        Select Case symbol
            Case "T"
                Return CreateTranslation(first, Double.Parse(tokens.Dequeue()))
            Case "S"
                Return CreateScaling(first, Double.Parse(tokens.Dequeue()))
            Case "H"
                Return CreateShear(first)
            Case "R"
                Return CreateRotation(first)
            Case Else
                Throw New FormatException($"Unknown transform symbol: {symbol}")
        End Select
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim transformCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim pointCount As Integer = Integer.Parse(tokens.Dequeue())
        Dim matrix As Double(,) = {{1, 0, 0}, {0, 1, 0}, {0, 0, 1}}
        For i As Integer = 1 To transformCount
            matrix = ComposeTransforms(matrix, ReadTransform(tokens))
        Next
        For i As Integer = 0 To 1
            Console.WriteLine(
                $"{matrix(i, 0):F4} {matrix(i, 1):F4} {matrix(i, 2):F4}")
        Next
        For i As Integer = 1 To pointCount
            Dim x As Double = Double.Parse(tokens.Dequeue())
            Dim y As Double = Double.Parse(tokens.Dequeue())
            Dim result = TransformPoint(matrix, x, y)
            Console.WriteLine($"{result.X:F4} {result.Y:F4}")
        Next
    End Sub
End Module
