' Wypełnianie obszaru: przemalowuje jednobarwny obszar wskazanego piksela.
' Wejście: szerokość i wysokość, wiersze obrazu, piksel x y, nowy kolor (znak).
' Wyjście: liczba zmienionych pikseli i obraz po wypełnieniu.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic

Module Program
    ReadOnly Offsets As (X As Integer, Y As Integer)() =
        {(0, -1), (1, 0), (0, 1), (-1, 0)}

    Function IsInside(image As Char()(), x As Integer, y As Integer) As Boolean
        Return y >= 0 AndAlso y < image.Length AndAlso
            x >= 0 AndAlso x < image(y).Length
    End Function

    Function FloodFill(
        image As Char()(),
        startX As Integer,
        startY As Integer,
        newColor As Char
    ) As Integer
        Dim oldColor As Char = image(startY)(startX)
        ' Bez zmiany koloru nie dałoby się rozpoznać odwiedzonych pikseli.
        If oldColor = newColor Then
            Return 0
        End If
        Dim queue As New Queue(Of (X As Integer, Y As Integer))
        image(startY)(startX) = newColor
        queue.Enqueue((startX, startY))
        Dim filledCount As Integer = 0
        While queue.Count > 0
            Dim pixel = queue.Dequeue()
            filledCount += 1
            For Each offset In Offsets
                Dim x As Integer = pixel.X + offset.X
                Dim y As Integer = pixel.Y + offset.Y
                If IsInside(image, x, y) AndAlso image(y)(x) = oldColor Then
                    ' Malujemy od razu, aby piksel trafił do kolejki tylko raz.
                    image(y)(x) = newColor
                    queue.Enqueue((x, y))
                End If
            Next
        End While
        Return filledCount
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        tokens.Dequeue() ' Szerokość wynika z długości wierszy.
        Dim height As Integer = Integer.Parse(tokens.Dequeue())
        Dim image(height - 1)() As Char
        For y As Integer = 0 To height - 1
            image(y) = tokens.Dequeue().ToCharArray()
        Next
        Dim startX As Integer = Integer.Parse(tokens.Dequeue())
        Dim startY As Integer = Integer.Parse(tokens.Dequeue())
        Dim newColor As Char = Char.Parse(tokens.Dequeue())
        Console.WriteLine(FloodFill(image, startX, startY, newColor))
        For Each row As Char() In image
            Console.WriteLine(row)
        Next
    End Sub
End Module
